import { useId } from 'react'

interface SelectProps<Value extends string> {
  label: string
  value: Value
  /** Each option's value and label. */
  options: [Value, string][]
  onChange: (value: Value) => void
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange
}: SelectProps<Value>) {
  const id = useId()
  return (
    <div className="select">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex]![0])}
      >
        {options.map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  )
}

interface FileButtonProps {
  label: string
  accept?: string
  isPrimary?: boolean
  onFile: (file: File) => Promise<void>
}

export function FileButton({
  label,
  accept,
  isPrimary,
  onFile
}: FileButtonProps) {
  return (
    <label className={isPrimary ? 'button primary' : 'button'}>
      {label}
      <input
        type="file"
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0]
          if (file) void onFile(file)
          // Lets the same file be chosen again.
          target.value = ''
        }}
      />
    </label>
  )
}
